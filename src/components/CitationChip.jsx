const CitationChip = () => null;

export default CitationChip;
