import { useDispatch } from 'react-redux';
import { Failure } from '../components/common/Failure.js';
import { Skeleton } from '../components/common/Skeleton.js';
import { View } from '../components/common/views.js';
import { launch } from '../store/launch.js';

/** A browser has no program until its first download ends. */
export function FirstVisitScreen({ failed }) {
  const dispatch = useDispatch();
  if (failed) return <Failure reason="noProgram" onRetry={() => dispatch(launch())} />;
  return (
    <View className="flex-1 bg-page pt-12">
      <Skeleton />
    </View>
  );
}
