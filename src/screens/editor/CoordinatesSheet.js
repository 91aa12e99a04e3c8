import { useState } from 'react';
import Button from '../../components/common/Button';
import Input from '../../components/common/Input';
import Sheet from '../../components/common/Sheet';
import { parseCoordinates } from '../../utils/coordinates';

const CoordinatesSheet = ({ onSelect, onClose }) => {
  const [text, setText] = useState('');
  const [error, setError] = useState();

  const handleChangeText = (newText) => {
    setText(newText);
    setError(undefined);
  };

  const handleSubmit = () => {
    const result = parseCoordinates(text);
    if (result.point) onSelect(result.point);
    else setError(result.error);
  };

  return (
    <Sheet title="Paste a location" onClose={onClose}>
      <Input
        label="Coordinates or maps link"
        placeholder="12.9116, 77.6389"
        hint="In your maps app, press and hold your building, then copy the two numbers."
        error={error}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
      />
      <Button title="Place the pin" onPress={handleSubmit} />
    </Sheet>
  );
};

export default CoordinatesSheet;
