import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Card } from '../common/Card.js';
import { ContactLine } from '../common/ContactLine.js';
import { Text } from '../common/Text.js';

/** The congress's full name, where the header has a short one, with its site and whom to contact. */
export function CongressCard() {
  const { text } = useLocale();
  const { congress } = useProgram();
  const { url, contact } = congress;
  if (!(url || contact || text(congress, 'shortName'))) return null;
  return (
    <Card className="gap-1">
      <Text heading selectable weight="bold">
        {text(congress, 'name')}
      </Text>
      {url ? <ContactLine icon="globe-outline" url={url} /> : null}
      {contact ? <ContactLine icon="chatbubble-ellipses-outline" text={contact} /> : null}
    </Card>
  );
}
