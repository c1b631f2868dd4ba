import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext.jsx';
import { useWorkspace } from '../context/WorkspaceContext.jsx';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { ensureCitedPage } from '../services/manuals/manualFiles.js';
import AppText from './AppText.jsx';
import CountBadge from './CountBadge.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/**
 * Names a cited page and downloads it ahead of the press, which opens Manual viewer or calls `onPress(citation)`.
 * `number` is the citation's marker in the reply's text. `isCompact` omits the title.
 */
const CitationChip = ({
  citation,
  number,
  isCompact = false,
  isSelected = false,
  onPress,
}) => {
  const { manualId, manualTitle, page } = citation;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const { accent, fill, text } = useTheme().tones.primary;

  useEffect(() => {
    // The viewer retries and reports a failed download.
    if (isOnline) {
      ensureCitedPage(workspace, { manualId, page }).catch(() => {});
    }
  }, [workspace, isOnline, manualId, page]);

  return (
    <Touchable
      testID="citation-chip"
      aria-label={`${manualTitle}, page ${page}`}
      onPress={() =>
        onPress
          ? onPress(citation)
          : navigation.navigate('ManualViewer', { manualId, citation })
      }
      style={[
        tw.style(
          'flex-row items-center self-start gap-2 rounded-full max-w-full',
          isSelected ? 'border-2 px-[13px]' : 'border px-3.5',
        ),
        { backgroundColor: fill, borderColor: accent },
      ]}
    >
      {number ? (
        <CountBadge count={number} />
      ) : (
        <Icon name="book-open-page-variant-outline" size={18} color={text} />
      )}
      {!isCompact && (
        <AppText
          variant="caption"
          color={text}
          numberOfLines={1}
          style={tw`shrink max-w-52`}
        >
          {manualTitle}
        </AppText>
      )}
      <AppText variant="label" color={text} style={tw`shrink-0`}>
        p. {page}
      </AppText>
    </Touchable>
  );
};

export default CitationChip;
