const UnitManual = () => null;

export default UnitManual;
