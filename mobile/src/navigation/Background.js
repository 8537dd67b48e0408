import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { startBackgroundWork } from '../store/background.js';
import { listen } from '../store/listen.js';
import { changesRequested } from '../store/program/changes.js';

/** Runs the background work for as long as the app is up. */
export function Background({ navigation }) {
  const dispatch = useDispatch();
  useEffect(() => dispatch(startBackgroundWork()), [dispatch]);
  useEffect(() => dispatch(listen([changesRequested], () => navigation.navigate('Changes'))), [dispatch, navigation]);
  return null;
}
