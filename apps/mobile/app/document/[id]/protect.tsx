import { useState, type ReactNode } from 'react';

import { LockOptions } from '../../../components/protection/LockOptions';
import { PasswordForm } from '../../../components/protection/PasswordForm';
import { useOpenDocument } from '../../../context/OpenDocumentContext';

export default function ProtectRoute(): ReactNode {
  const { locked } = useOpenDocument();
  const [step, setStep] = useState<'lock' | 'options' | 'change'>(locked ? 'options' : 'lock');
  if (step === 'options') return <LockOptions onChangePassword={() => setStep('change')} />;
  return (
    <PasswordForm
      purpose={step}
      onBack={step === 'change' ? () => setStep('options') : undefined}
    />
  );
}
