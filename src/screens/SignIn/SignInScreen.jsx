import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Logo from '../../components/Logo.jsx';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useConfig } from '../../context/ConfigContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { GRADIENTS } from '../../utils/themeStyles.js';
import RooftopDrawing from './RooftopDrawing.jsx';
import SignInForm from './SignInForm.jsx';

// White on the light stop has a contrast of 3.7:1. Repeating the dark stop keeps that colour in the corner, away from text.
const PANEL_COLORS = [GRADIENTS.signIn[0], ...GRADIENTS.signIn];

const Brand = () => {
  const { isCompact, isWide } = useLayout();
  return (
    <View
      style={
        isCompact
          ? tw`px-6 pt-5 pb-2 gap-2`
          : tw.style(
              'px-14 gap-5',
              isWide ? 'grow justify-center py-8' : 'pt-12 pb-7 items-center',
            )
      }
    >
      <View style={tw`flex-row items-center gap-4`}>
        <Logo size={isCompact ? 44 : 72} />
        <AppText
          role="heading"
          variant="display"
          style={!isCompact && tw`text-[44px] leading-[56px] tracking-tight`}
        >
          Sightglass
        </AppText>
      </View>
      <AppText
        color="muted"
        style={!isCompact && tw.style('text-xl', isWide && 'max-w-96')}
      >
        Diagnose on site, with answers from the real manual.
      </AppText>
    </View>
  );
};

const SignInScreen = () => {
  const { Gradient } = useAdapters();
  const { SignInFooter } = useConfig();
  const { width, height, isWide } = useLayout();
  const drawingHeight = isWide
    ? height * 0.46
    : Math.min(height * 0.35, width * 0.56);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        useTheme().styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw.style('grow', isWide && 'flex-row')}
      >
        <View style={isWide ? tw`flex-1 -mr-8 pb-10` : tw`-mb-5`}>
          <Brand />
          <View style={{ height: drawingHeight }}>
            <RooftopDrawing />
          </View>
        </View>
        <Gradient
          isDiagonal
          colors={PANEL_COLORS}
          style={[
            tw.style(
              'justify-center pt-8 overflow-hidden',
              isWide
                ? 'w-125 m-5 ml-0 px-12 rounded-[45px]'
                : 'grow px-7 rounded-t-[45px]',
            ),
            { paddingBottom: insets.bottom + 24 },
          ]}
        >
          <View style={tw`w-full max-w-110 self-center gap-4`}>
            <SignInForm />
            {SignInFooter && <SignInFooter />}
          </View>
        </Gradient>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

export default SignInScreen;
