import SearchBox from './SearchBox.jsx';

const LibrarySearchBox = props => (
  <SearchBox
    label="Search manuals"
    placeholder="Title, manufacturer or model"
    {...props}
  />
);

export default LibrarySearchBox;
