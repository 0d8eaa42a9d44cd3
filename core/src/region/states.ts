export interface UsState {
    /** The two-letter postal code. */
    code: string;
    name: string;
    fipsCode: string;
}

export const US_STATES: readonly UsState[] = [
    { code: 'AL', name: 'Alabama', fipsCode: '01' },
    { code: 'AK', name: 'Alaska', fipsCode: '02' },
    { code: 'AZ', name: 'Arizona', fipsCode: '04' },
    { code: 'AR', name: 'Arkansas', fipsCode: '05' },
    { code: 'CA', name: 'California', fipsCode: '06' },
    { code: 'CO', name: 'Colorado', fipsCode: '08' },
    { code: 'CT', name: 'Connecticut', fipsCode: '09' },
    { code: 'DE', name: 'Delaware', fipsCode: '10' },
    { code: 'DC', name: 'District of Columbia', fipsCode: '11' },
    { code: 'FL', name: 'Florida', fipsCode: '12' },
    { code: 'GA', name: 'Georgia', fipsCode: '13' },
    { code: 'HI', name: 'Hawaii', fipsCode: '15' },
    { code: 'ID', name: 'Idaho', fipsCode: '16' },
    { code: 'IL', name: 'Illinois', fipsCode: '17' },
    { code: 'IN', name: 'Indiana', fipsCode: '18' },
    { code: 'IA', name: 'Iowa', fipsCode: '19' },
    { code: 'KS', name: 'Kansas', fipsCode: '20' },
    { code: 'KY', name: 'Kentucky', fipsCode: '21' },
    { code: 'LA', name: 'Louisiana', fipsCode: '22' },
    { code: 'ME', name: 'Maine', fipsCode: '23' },
    { code: 'MD', name: 'Maryland', fipsCode: '24' },
    { code: 'MA', name: 'Massachusetts', fipsCode: '25' },
    { code: 'MI', name: 'Michigan', fipsCode: '26' },
    { code: 'MN', name: 'Minnesota', fipsCode: '27' },
    { code: 'MS', name: 'Mississippi', fipsCode: '28' },
    { code: 'MO', name: 'Missouri', fipsCode: '29' },
    { code: 'MT', name: 'Montana', fipsCode: '30' },
    { code: 'NE', name: 'Nebraska', fipsCode: '31' },
    { code: 'NV', name: 'Nevada', fipsCode: '32' },
    { code: 'NH', name: 'New Hampshire', fipsCode: '33' },
    { code: 'NJ', name: 'New Jersey', fipsCode: '34' },
    { code: 'NM', name: 'New Mexico', fipsCode: '35' },
    { code: 'NY', name: 'New York', fipsCode: '36' },
    { code: 'NC', name: 'North Carolina', fipsCode: '37' },
    { code: 'ND', name: 'North Dakota', fipsCode: '38' },
    { code: 'OH', name: 'Ohio', fipsCode: '39' },
    { code: 'OK', name: 'Oklahoma', fipsCode: '40' },
    { code: 'OR', name: 'Oregon', fipsCode: '41' },
    { code: 'PA', name: 'Pennsylvania', fipsCode: '42' },
    { code: 'RI', name: 'Rhode Island', fipsCode: '44' },
    { code: 'SC', name: 'South Carolina', fipsCode: '45' },
    { code: 'SD', name: 'South Dakota', fipsCode: '46' },
    { code: 'TN', name: 'Tennessee', fipsCode: '47' },
    { code: 'TX', name: 'Texas', fipsCode: '48' },
    { code: 'UT', name: 'Utah', fipsCode: '49' },
    { code: 'VT', name: 'Vermont', fipsCode: '50' },
    { code: 'VA', name: 'Virginia', fipsCode: '51' },
    { code: 'WA', name: 'Washington', fipsCode: '53' },
    { code: 'WV', name: 'West Virginia', fipsCode: '54' },
    { code: 'WI', name: 'Wisconsin', fipsCode: '55' },
    { code: 'WY', name: 'Wyoming', fipsCode: '56' },
];

export function findStateByCode(code: string): UsState | undefined {
    const normalizedCode = code.trim().toUpperCase();
    return US_STATES.find((state) => state.code === normalizedCode);
}

export function validateStateCode(value: unknown): string | undefined {
    return typeof value === 'string' && findStateByCode(value) ? undefined : 'Choose a US state.';
}
