import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import type { Draft } from '@/lib/drafts/draft';
import { RecordingSession } from '@/lib/recording/recording-session';
import type { RecordingState } from '@/lib/recording/recording-state';
import { useIsScreenVisible } from '@/screens/playback/use-is-screen-visible';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

/** Creates a session that records only while its screen is visible. */
export function useRecordingSession(draft: Draft): [RecordingSession, RecordingState] {
  const dispatch = useAppDispatch();
  const { library, services } = useDependencies();
  const [session] = useState(() => new RecordingSession(library, services, draft));
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const isVisible = useIsScreenVisible();
  const mustPause = state.status === 'recording' && !isVisible;

  useEffect(() => {
    if (mustPause) void session.pause('background');
  }, [mustPause, session]);

  useEffect(() => {
    return () => {
      void session.pause('user').then(() => dispatch(api.util.invalidateTags(['Drafts'])));
    };
  }, [dispatch, session]);

  return [session, state];
}
