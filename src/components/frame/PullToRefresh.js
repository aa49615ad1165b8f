import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '~context/ThemeContext';

/**
 * Spins only for a reload that the user pulled, not for background ones.
 * On Android, ScrollView passes its content and style through `props`.
 */
export const PullToRefresh = ({reload, ...props}) => {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // A failure is reported through the request's `error`.
    await Promise.allSettled([reload()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
};
