import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { navigationHandled, selectPendingDestination } from '~features/Navigation/navigationSlice';

import { useAppSelector } from './useAppSelector';

/** Opens the screen that a saga requested with `navigationRequested`, once. */
export function usePendingDestination() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const destination = useAppSelector(selectPendingDestination);

  useEffect(() => {
    if (!destination) return;
    dispatch(navigationHandled());
    const { name, params } = destination;
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }, [destination, dispatch, navigation]);
}
