const SavedScreen = () => null;

export default SavedScreen;
