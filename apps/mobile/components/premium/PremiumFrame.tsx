import type { ReactNode } from 'react';

import type { PremiumFeature } from '../../lib/features/premium/standing';
import { strings } from '../../lib/i18n';
import { Hero } from '../ui/Hero';
import { ToolScreen } from '../ui/ToolScreen';
import { Benefits } from './Benefits';

type Props = {
  /** The locked feature that led here. */
  wanted?: PremiumFeature;
  hero?: { title: string; message: string };
  footer?: ReactNode;
  children?: ReactNode;
};

export function PremiumFrame({ wanted, hero, footer, children }: Props): ReactNode {
  const words = strings.premium;
  return (
    <ToolScreen
      title={words.title}
      subtitle={words.subtitle}
      icon="crown"
      tone="premium"
      footer={footer}
    >
      <Hero
        icon="crown"
        title={words.hero}
        message={wanted ? words.reasons[wanted] : words.pitch}
        {...hero}
      />
      {children}
      <Benefits wanted={wanted} />
    </ToolScreen>
  );
}
