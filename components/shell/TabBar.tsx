import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { themedStyles } from '@/contexts/ThemeContext';
import { usePreloadedTabs } from '@/hooks/usePreloadedTabs';
import { space } from '@/theme';

const TABS = [
  { route: 'index', title: 'Poses', icon: 'body' },
  { route: 'calendar', title: 'Calendar', icon: 'calendar' },
  { route: 'places', title: 'Places', icon: 'location' },
  { route: 'news', title: 'News', icon: 'newspaper' },
] as const;

const ROUTES = TABS.map(({ route }) => route);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  usePreloadedTabs(navigation, ROUTES);
  const open = (name: string): void => {
    // The pose list listens for this, to scroll to the top when its tab is pressed again.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, title, icon }) => {
          const chosen = state.routes[state.index].name === route;
          const color = chosen ? 'accentText' : 'second';
          return (
            <Tappable
              key={route}
              role="tab"
              label={title}
              aria-selected={chosen}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon name={chosen ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText variant="tag" color={color} maxFontSizeMultiplier={1.3}>
                {title}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 2, borderTopColor: colors.accent },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
}));
