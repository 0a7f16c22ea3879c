import type { ReactNode } from 'react';
import { Image } from 'react-native';
import logo from '../../assets/logo.png';

type Props = { size: number };

export function Logo({ size }: Props): ReactNode {
  return <Image aria-hidden source={logo} style={{ width: size, height: size }} />;
}
