import { useState } from 'react';
import { useTheme } from '../../../src/context/ThemeContext.jsx';
import { FONTS } from '../../../src/utils/themeStyles.js';

const DatePicker = ({ label, value, onChange }) => {
  const { colors, isDark } = useTheme();
  // While a date is being typed, the input holds values such as the year 0002.
  const [typedValue, setTypedValue] = useState(null);
  const style = {
    boxSizing: 'border-box',
    height: 50,
    padding: 12,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: 8,
    font: `16px ${FONTS.regular}`,
    color: colors.text,
    background: colors.card,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type="date"
      required
      min="2000-01-01"
      max="2999-12-31"
      aria-label={label}
      value={typedValue ?? value}
      onChange={({ target }) => {
        setTypedValue(target.value);
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      onBlur={() => setTypedValue(null)}
      style={style}
    />
  );
};

export default DatePicker;
