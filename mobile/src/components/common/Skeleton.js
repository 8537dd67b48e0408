import { useLocale } from '../../hooks/useLocale.js';
import { View } from './views.js';

/** Grey bars where text is on its way. */
export function Skeleton() {
  const { t } = useLocale();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="w-full max-w-reading gap-3 self-center p-4">
      <View className="h-5 w-2/3 rounded-sm bg-line" />
      <View className="h-4 rounded-sm bg-sunken" />
      <View className="h-4 rounded-sm bg-sunken" />
      <View className="h-4 w-1/2 rounded-sm bg-sunken" />
    </View>
  );
}
