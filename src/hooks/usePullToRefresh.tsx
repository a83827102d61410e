import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';

export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.card}
        onRefresh={() => {
          setRefreshing(true);
          refresh().finally(() => setRefreshing(false));
        }}
      />
    )
  );
}
