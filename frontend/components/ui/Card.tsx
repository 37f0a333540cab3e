import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={`rounded-card border border-border bg-surface p-3.5 ${className}`} {...viewProps} />
  );
}
