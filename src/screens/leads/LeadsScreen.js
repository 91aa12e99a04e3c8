const LeadsScreen = () => null;

export default LeadsScreen;
