import type { ReactNode } from 'react';
import { Image } from 'react-native';
import logoImage from '../../../assets/images/logo.png';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={logoImage}
      style={{ width: size, height: size, alignSelf: 'center' }}
    />
  );
}
