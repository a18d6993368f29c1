import { useEffect, useState } from 'react';

import { StatusChip } from '@/components/StatusChip';

import { describeDeadline } from './deadline';

const UPDATE_INTERVAL_MS = 15_000;

export function DeadlineChip({ dueAt }: { dueAt: string }) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <StatusChip {...describeDeadline(new Date(dueAt), now)} />;
}
