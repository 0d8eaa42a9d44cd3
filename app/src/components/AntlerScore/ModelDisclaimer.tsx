import { Notice } from '../Common';

const MESSAGE =
    'An estimate in the style of Boone & Crockett, never an official score. The model learned ' +
    'from simulated racks and has not been checked against taped deer.';

export function ModelDisclaimer() {
    return <Notice tone="info" icon="flask-outline" message={MESSAGE} />;
}
