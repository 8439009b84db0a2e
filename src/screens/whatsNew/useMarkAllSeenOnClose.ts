import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { allChangesSeen } from '../../store/changes/changesSlice';
import { useAppDispatch } from '../../store/hooks';

/**
 * Keeps the "New" marks while the user opens one row after another, and clears them when the
 * screen closes. A change that arrived while the screen was covered stays new.
 */
export function useMarkAllSeenOnClose(): void {
  const dispatch = useAppDispatch();
  const lastVisibleAt = useRef(0);

  useFocusEffect(
    useCallback(
      () => () => {
        lastVisibleAt.current = Date.now();
      },
      [],
    ),
  );

  useEffect(() => () => void dispatch(allChangesSeen(lastVisibleAt.current)), [dispatch]);
}
