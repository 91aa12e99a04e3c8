import Card from '../../components/common/Card';
import Field from '../../components/common/Field';
import Input from '../../components/common/Input';
import SwitchRow from '../../components/common/SwitchRow';
import ListingOverview from '../../components/listings/ListingOverview';
import useFormPreview from '../../hooks/useFormPreview';

const ContactStep = ({ draft, form, errors, onChange }) => {
  const preview = useFormPreview(form);

  return (
    <>
      <Input
        label="Mobile number"
        icon="call-outline"
        autoComplete="tel"
        inputMode="tel"
        value={form.contactPhone}
        error={errors.contactPhone}
        onChangeText={(contactPhone) => onChange({ contactPhone })}
      />
      <Card isFlush>
        <SwitchRow
          title="Let renters call me"
          subtitle={
            form.showPhone
              ? 'Renters get your number when they tap Call. They can message you too.'
              : 'Your number stays hidden. Renters can only message you.'
          }
          value={form.showPhone}
          onChange={(showPhone) => onChange({ showPhone })}
        />
      </Card>
      <Field
        label="Your listing"
        hint={draft.isPublished ? undefined : 'It stays on the map for 30 days. You can edit or pause it at any time.'}
      >
        <Card isFlush>
          <ListingOverview listing={preview} />
        </Card>
      </Field>
    </>
  );
};

export default ContactStep;
