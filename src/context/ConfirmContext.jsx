import { createContext, useCallback, useContext, useState } from 'react';
import ConfirmDialog from '../components/ConfirmDialog.jsx';

const ConfirmContext = createContext(null);

export const ConfirmProvider = ({ children }) => {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequest({ options, resolve })),
    [],
  );
  const handleAnswer = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmDialog {...request.options} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
};

/** Returns a function that shows a ConfirmDialog with the given props and resolves whether the user confirmed. */
export const useConfirm = () => useContext(ConfirmContext);
