const CompareScreen = () => null;

export default CompareScreen;
