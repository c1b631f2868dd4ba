const PhotoImage = () => null;

export default PhotoImage;
