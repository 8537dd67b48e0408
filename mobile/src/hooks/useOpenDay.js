import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { dayRequested } from '../store/folder/day.js';
import { changeSetting } from '../store/settings.js';

/** Gives a function that shows My Folder's favorites by time. */
export function useOpenDay() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return () => {
    dispatch(changeSetting('folderGrouping', 'byTime'));
    dispatch(dayRequested());
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Folder', merge: true }));
  };
}
