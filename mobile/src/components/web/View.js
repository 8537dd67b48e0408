import { View as FullView } from 'react-native';
import { domProps, isPlain, tagOf } from './domProps.js';

export default function View(props) {
  if (!isPlain(props)) return <FullView {...props} />;
  const Tag = tagOf(props, 'div');
  return <Tag {...domProps('view', props)} />;
}
