import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../components/AppText.jsx';
import CountBadge from '../components/CountBadge.jsx';
import Icon from '../components/Icon.jsx';
import Touchable from '../components/Touchable.jsx';
import { useJob } from '../context/JobContext.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useLayout } from '../hooks/useLayout.js';
import { useCountJobRecordsQuery } from '../store/localApi.js';

const JobTabBar = ({ tabs, state, navigation, insets }) => {
  const { styles } = useTheme();
  const { isCompact } = useLayout();
  const { data: counts } = useCountJobRecordsQuery(useJob().job.id);
  return (
    <View
      role="tablist"
      style={[
        styles.surface,
        styles.border,
        tw`flex-row mx-2.5 rounded-t-[14px] border border-b-0`,
        { paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(
        ({ name, label, shortLabel = label, icon, collection }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'link' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={tw.style(
                'grow items-center min-h-13 pt-2 pb-1',
                !isCompact && 'basis-0',
              )}
            >
              <View style={tw`w-12 h-[26px] items-center justify-center`}>
                <Icon name={icon} size={isActive ? 26 : 22} color={color} />
                <View style={tw`absolute -top-1.5 left-7 w-10 items-start`}>
                  <CountBadge count={counts?.[collection]} />
                </View>
              </View>
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={isCompact ? 1 : 1.4}
              >
                {isCompact ? shortLabel : label}
              </AppText>
            </Touchable>
          );
        },
      )}
    </View>
  );
};

export default JobTabBar;
