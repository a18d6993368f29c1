import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProfileQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { ErrorNotice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TopicGrid } from '@/components/TopicGrid';
import { radii } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePreferences } from '@/hooks/usePreferences';
import { useIsSignedIn } from '@/hooks/useSession';
import { useAppDispatch } from '@/store/hooks';
import { saveTopics } from '@/store/preferences';

export function TopicsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const profileQuery = useGetProfileQuery(undefined, { skip: !isSignedIn });

  if (!isSignedIn) return <TopicsForm />;
  return (
    <QueryScreen query={profileQuery} title={t('account.topics.title')} skeleton={<TopicsSkeleton />}>
      {() => <TopicsForm />}
    </QueryScreen>
  );
}

function TopicsSkeleton() {
  const tile = <SkeletonBlock height={68} radius={radii.card} />;
  return (
    <Skeleton>
      <SkeletonBlock width="70%" />
      {Array.from({ length: 4 }, (_, index) => (
        <Columns key={index} gap="md">
          {tile}
          {tile}
        </Columns>
      ))}
    </Skeleton>
  );
}

function TopicsForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const { topics: savedTopics } = usePreferences();
  const [topics, setTopics] = useState(savedTopics);
  const [submission, setSubmission] = useState<{ isPending?: boolean; error?: unknown }>({});
  const isChanged = topics.length !== savedTopics.length || topics.some((topic) => !savedTopics.includes(topic));
  const allowLeaving = useDiscardGuard(isChanged);

  async function submitTopics() {
    setSubmission({ isPending: true });
    try {
      await dispatch(saveTopics(topics));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setSubmission({ error });
    }
  }

  return (
    <Screen
      title={t('account.topics.title')}
      background="surface"
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('account.topics.save')}
            onPress={submitTopics}
            isLoading={submission.isPending}
            requiresNetwork={isSignedIn}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('account.topics.message')}</Text>
      <TopicGrid selectedTopics={topics} onChange={setTopics} />
    </Screen>
  );
}
