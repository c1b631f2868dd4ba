import { useState } from 'react';
import Button from '../../components/Button.jsx';
import Sheet from '../../components/Sheet.jsx';
import TextField from '../../components/TextField.jsx';
import { findPages, getPrintedLabel } from './pageNumbers.js';

const MAX_ALTERNATIVE_COUNT = 3;

/** A manual's cross-references use its printed labels, so a page that is printed with the typed number is offered too. */
const GoToPageSheet = ({ manual, onOpenPage, onClose }) => {
  const [text, setText] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const [firstPage, ...otherPages] = findPages(manual, text);
  const hasTextLabels = manual.pages.some(({ label }) =>
    /\D/.test(label ?? ''),
  );
  const rangeText = `Enter a page from 1 to ${manual.pageCount}`;

  const openPage = page => {
    onOpenPage(page);
    onClose();
  };
  const submitPage = () =>
    firstPage ? openPage(firstPage) : setIsRejected(true);

  return (
    <Sheet
      title="Go to page"
      onClose={onClose}
      footer={
        <Button
          label={firstPage ? `Go to page ${firstPage}` : 'Go'}
          onPress={submitPage}
        />
      }
    >
      <TextField
        label="Page"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPage}
        hint={rangeText}
        error={isRejected && !firstPage ? rangeText : null}
        keyboardType={hasTextLabels ? 'numbers-and-punctuation' : 'number-pad'}
        enterKeyHint="go"
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxLength={20}
      />
      {otherPages.slice(0, MAX_ALTERNATIVE_COUNT).map(page => (
        <Button
          key={page}
          variant="secondary"
          label={`Printed as ${getPrintedLabel(manual, page) ?? page} (page ${page})`}
          onPress={() => openPage(page)}
        />
      ))}
    </Sheet>
  );
};

export default GoToPageSheet;
