import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  return (
    message !== undefined && (
      <Row gap="xs" role="alert" aria-live="polite">
        <Icon name="alert-circle-outline" size={16} tone="danger" />
        <AppText variant="small" tone="danger">
          {message}
        </AppText>
      </Row>
    )
  );
}
