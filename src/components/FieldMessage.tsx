import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface FieldMessageProps {
  hint?: string;
  /** Replaces the hint, and is announced. */
  error?: string;
}

export function FieldMessage({
  hint,
  error,
}: FieldMessageProps): ReactElement | null {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (error) {
    return (
      <Row role="alert">
        <Icon icon={CircleAlert} tone="danger" size={16} />
        <Text variant="caption" tone="danger">
          {error}
        </Text>
      </Row>
    );
  }
  return hint ? (
    <Text variant="caption" tone="secondary">
      {hint}
    </Text>
  ) : null;
}
