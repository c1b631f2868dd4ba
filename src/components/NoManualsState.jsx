import EmptyState from './EmptyState.jsx';

/** The empty state of a list of manuals. Other props replace those of the state for an empty library. */
const NoManualsState = ({ query, onClear, ...props }) =>
  query ? (
    <EmptyState
      icon="magnify-close"
      title="No matching manuals"
      hint="Try the manufacturer, or the model number from the nameplate."
      action={{
        label: 'Show all manuals',
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  ) : (
    <EmptyState
      icon="bookshelf"
      title="No manuals yet"
      hint="Your administrator adds manuals to the library. You can request one from a unit in a job."
      {...props}
    />
  );

export default NoManualsState;
