import { splitAtCitationMarkers } from '@sightglass/domain/assistant/citationMarkers';
import { Lexer } from 'marked';
import { Fragment, memo } from 'react';
import { Text, View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Notice from '../../components/Notice.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { FONTS } from '../../utils/themeStyles.js';

const BOLD_STYLE = { fontFamily: FONTS.bold };
const SPACE_BEFORE_UNIT_PATTERN = /(?<=\d) (?=[°µμΩa-z]{1,4}(?![a-z]))/gi;
const WARNING_PATTERN = /^\**(warning|danger|caution)\**:\**\s+\S/i;

// A tilde or an asterisk between digits is part of a value ("120~135", "16*25"), not formatting.
const parseMarkdown = text =>
  Lexer.lex(text.replace(/(\d)\*(?=\d)/g, '$1\\*'), { gfm: false });

const renderPlainText = (text, { color }) =>
  splitAtCitationMarkers(text).map((part, index) =>
    index % 2 === 0 ? (
      part.replace(SPACE_BEFORE_UNIT_PATTERN, '\u00A0')
    ) : (
      <AppText key={index} variant="badge" color={color ?? 'link'}>
        {`\u00A0[${part}]`}
      </AppText>
    ),
  );

/** Links, images and HTML are shown as the text that they are. */
function renderInlineToken(token, textProps) {
  switch (token.type) {
    case 'strong':
      return <Text style={BOLD_STYLE}>{renderInline(token, textProps)}</Text>;
    case 'em':
      return renderInline(token, textProps);
    case 'escape':
    case 'codespan':
      return token.text;
    default:
      return renderPlainText(token.raw, textProps);
  }
}

const renderInline = ({ tokens }, textProps) =>
  tokens.map((token, index) => (
    <Fragment key={index}>{renderInlineToken(token, textProps)}</Fragment>
  ));

const renderBlocks = (tokens, textProps) =>
  tokens.map((token, index) => (
    <MarkdownBlock key={index} token={token} textProps={textProps} />
  ));

const MarkdownBlock = ({ token, textProps }) => {
  const { tones } = useTheme();
  switch (token.type) {
    case 'space':
    case 'hr':
      return null;
    case 'list':
      return (
        <View role="list" style={tw`gap-2`}>
          {token.items.map((item, index) => (
            <View key={index} role="listitem" style={tw`flex-row gap-2`}>
              <AppText {...textProps} style={[tw`min-w-5`, BOLD_STYLE]}>
                {token.ordered ? `${token.start + index}.` : '•'}
              </AppText>
              <View style={tw`flex-1 gap-2`}>
                {renderBlocks(item.tokens, textProps)}
              </View>
            </View>
          ))}
        </View>
      );
    case 'blockquote':
      return (
        <View
          style={[
            tw`border-l-4 pl-3 gap-2`,
            { borderColor: tones.primary.accent },
          ]}
        >
          {renderBlocks(token.tokens, textProps)}
        </View>
      );
    default:
      if (token.type === 'paragraph' && WARNING_PATTERN.test(token.text)) {
        const warningProps = { ...textProps, color: tones.danger.text };
        return (
          <Notice tone="danger">
            <AppText {...warningProps}>
              {renderInline(token, warningProps)}
            </AppText>
          </Notice>
        );
      }
      return (
        <AppText {...textProps} style={token.type === 'heading' && BOLD_STYLE}>
          {token.tokens ? renderInline(token, textProps) : token.text}
        </AppText>
      );
  }
};

/** Renders a reply's Markdown and citation markers. Other props go to each AppText. */
const MarkdownText = ({ text, ...textProps }) => (
  <View style={tw`gap-3`}>{renderBlocks(parseMarkdown(text), textProps)}</View>
);

export default memo(MarkdownText);
