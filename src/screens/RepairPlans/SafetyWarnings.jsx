import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import CitationChip from '../../components/CitationChip.jsx';
import Icon from '../../components/Icon.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useLayout } from '../../hooks/useLayout.js';

const SafetyWarnings = ({ plan, unreferencedLabel, onAcknowledge }) => {
  const { colors, tones } = useTheme();
  const { isCompact } = useLayout();
  const { fill, text } = tones.danger;
  return (
    <View
      role="group"
      aria-label="Safety warnings"
      style={[
        tw`rounded-2xl border-2 overflow-hidden`,
        { backgroundColor: fill, borderColor: colors.dangerFill },
      ]}
    >
      <View
        style={[
          tw`flex-row items-center gap-2 px-4 py-2.5`,
          { backgroundColor: colors.dangerFill },
        ]}
      >
        <Icon name="alert" size={24} color="white" />
        <AppText role="heading" variant="heading" color="white">
          Safety warnings
        </AppText>
      </View>
      <View style={tw`p-4 gap-4`}>
        {plan.warnings.map((warning, index) => {
          const citation = plan.warningRefs[index];
          return (
            <View
              key={index}
              style={isCompact ? tw`gap-2` : tw`flex-row items-start gap-3`}
            >
              <View style={!isCompact && tw`flex-1`}>
                <AppText variant="strong" color={text}>
                  {warning}
                </AppText>
                {!citation && (
                  <AppText variant="caption" color={text}>
                    {unreferencedLabel}
                  </AppText>
                )}
              </View>
              {citation && <CitationChip citation={citation} isCompact />}
            </View>
          );
        })}
        {plan.acknowledgedSafety ? (
          <View style={tw`flex-row items-center justify-center gap-2 min-h-12`}>
            <Icon name="check-circle" color={text} />
            <AppText variant="strong" color={text}>
              Warnings acknowledged
            </AppText>
          </View>
        ) : (
          <Button
            label="I have read the warnings"
            icon="shield-check-outline"
            variant="destructive"
            onPress={onAcknowledge}
          />
        )}
      </View>
    </View>
  );
};

export default SafetyWarnings;
