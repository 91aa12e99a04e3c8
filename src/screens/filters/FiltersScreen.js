const FiltersScreen = () => null;

export default FiltersScreen;
