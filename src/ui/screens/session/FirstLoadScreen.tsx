import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { spacing } from '~common/theme/tokens';
import { selectIsSiteRefreshing, selectSiteLoadError } from '~features/Site/siteSelectors';
import { siteRefreshRequested } from '~features/Site/siteSlice';
import { SignOutFooter } from '~ui/components/session/SignOutFooter';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { Row } from '~ui/layouts/Row';
import { Screen } from '~ui/layouts/Screen';
import { ScrollContent } from '~ui/layouts/ScrollContent';
import { ErrorState } from '~ui/presentation/ErrorState';
import { Skeleton, SkeletonBlock } from '~ui/presentation/Skeleton';

function SiteSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock height={32} width="55%" />
        <SkeletonBlock height={16} width="35%" />
        <SkeletonBlock height={290} />
        {[0, 1].map(rowIndex => (
          <Row key={rowIndex}>
            <SkeletonBlock height={108} flex={1} />
            <SkeletonBlock height={108} flex={1} />
          </Row>
        ))}
        <SkeletonBlock height={64} />
      </Skeleton>
    </View>
  );
}

/** Shown while an account that has no cached site loads it. */
export function FirstLoadScreen() {
  const dispatch = useDispatch();
  const error = useAppSelector(selectSiteLoadError);
  const isRetrying = useAppSelector(selectIsSiteRefreshing);

  if (!error || isRetrying) {
    return (
      <Screen>
        <SiteSkeleton />
      </Screen>
    );
  }
  return (
    <Screen footer={<SignOutFooter />}>
      <ScrollContent>
        <ErrorState errorCode={error.code} onRetry={() => dispatch(siteRefreshRequested())} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', padding: spacing.screen },
});
