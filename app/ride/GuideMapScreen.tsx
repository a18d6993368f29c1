import { GuideMap } from '@/components/ride/GuideMap';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

export function GuideMapScreen({ route }: ScreenProps<'GuideMap'>) {
  return (
    <Screen title={route.params.guide.title} isScrollable={false}>
      <GuideMap {...route.params} />
    </Screen>
  );
}
