import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import tw from 'twrnc';
import { useJob } from '../../context/JobContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import ManualPane from '../ManualViewer/ManualPane.jsx';
import ChatThread from './ChatThread.jsx';
import Composer from './Composer.jsx';
import { ManualPaneContext } from './ManualPaneContext.js';

/** Diagnosis chat. In landscape the manual opens beside it, in place of the job summary; otherwise as a screen. */
const ChatTab = ({ navigation }) => {
  const { styles } = useTheme();
  const { isWide } = useLayout();
  const { job, setIsSummaryHidden } = useJob();
  const [pane, setPane] = useState(null);
  const visiblePane = isWide ? pane : null;
  const isPaneVisible = visiblePane !== null;

  useFocusEffect(
    useCallback(() => {
      setIsSummaryHidden(isPaneVisible);
      return () => setIsSummaryHidden(false);
    }, [setIsSummaryHidden, isPaneVisible]),
  );

  const paneContext = useMemo(() => {
    function showManual(params) {
      Keyboard.dismiss();
      if (isWide) {
        // A new key returns to the cited page after the user has turned pages.
        setPane(current => ({ key: (current?.key ?? 0) + 1, params }));
      } else {
        navigation.navigate('ManualViewer', params);
      }
    }
    return {
      openCitation: visiblePane?.params.citation,
      showManual,
      showCitation: citation =>
        showManual({ manualId: citation.manualId, citation }),
    };
  }, [isWide, navigation, visiblePane]);

  return (
    <ManualPaneContext value={paneContext}>
      <View style={[styles.screen, tw`flex-row`]}>
        <View key={job.id} style={tw`flex-1`}>
          <ChatThread />
          <Composer />
        </View>
        {visiblePane && (
          <View style={[tw`flex-1 border-l`, styles.border]}>
            <ManualPane
              key={visiblePane.key}
              {...visiblePane.params}
              onClose={() => setPane(null)}
            />
          </View>
        )}
      </View>
    </ManualPaneContext>
  );
};

export default ChatTab;
