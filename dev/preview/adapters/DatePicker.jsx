const DatePicker = () => null;

export default DatePicker;
