import type { Standing } from '../lib/features/premium/standing';
import { createRequiredContext } from './required';

export const [StandingContext, useStanding] = createRequiredContext<Standing>('StandingContext');
