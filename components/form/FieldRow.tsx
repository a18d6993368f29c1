import type { ComponentProps } from 'react';

import { Columns } from '@/components/Columns';

export function FieldRow(props: Omit<ComponentProps<typeof Columns>, 'gap'>) {
  return <Columns {...props} gap="lg" />;
}
