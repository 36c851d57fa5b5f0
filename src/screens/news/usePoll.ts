import { useEffect, useState } from 'react';

import type { Poll } from '../../lib/api/types';
import { useAdapters } from '../../lib/appContext';
import { getNewsKey } from '../../lib/queries/news';
import { refreshQueries } from '../../lib/queries/queryClient';
import { useEnqueueWrite } from '../../lib/queries/useEnqueueWrite';
import { useSession } from '../../lib/session/sessionContext';
import { useHasPassed } from './useHasPassed';

/** Covers the error in the estimate of the server's clock, which withholds counts until close. */
const FINAL_RESULT_DELAY_MS = 1000;

/** Returns the state of `poll` as time passes, and the function that votes. */
export function usePoll(clubId: string, poll: Poll) {
  const { haptics } = useAdapters();
  const { queryClient } = useSession();
  const enqueueWrite = useEnqueueWrite();
  const isClosed = useHasPassed(poll.closesAt);
  // The tapped option is selected at once, while the vote is being written to storage.
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const selectedIndex = tappedIndex ?? poll.myOptionIndex;

  const isResultDue = useHasPassed(poll.closesAt, FINAL_RESULT_DELAY_MS);
  const isResultMissing = isResultDue && poll.voteCounts === null;
  useEffect(() => {
    if (isResultMissing) void refreshQueries(queryClient, getNewsKey(clubId));
  }, [queryClient, clubId, isResultMissing]);

  async function castVote(optionIndex: number) {
    if (optionIndex === selectedIndex) return;
    haptics.playTap();
    setTappedIndex(optionIndex);
    await enqueueWrite({ kind: 'vote', clubId, pollId: poll.id, optionIndex });
    setTappedIndex((index) => (index === optionIndex ? null : index));
  }

  return { isClosed, selectedIndex, castVote };
}
