import { Typography, type TypographyProps } from './Typography';

/** A longer name takes more than two lines of a phone as a page title. */
const MAX_PAGE_TITLE_LENGTH = 28;

/** A record's full name. A long one is set smaller, so that what follows it stays in view. */
export function DetailTitle({ name, style }: { name: string } & Pick<TypographyProps, 'style'>) {
    const variant = name.length > MAX_PAGE_TITLE_LENGTH ? 'sectionTitle' : 'pageTitle';
    return (
        <Typography variant={variant} color="text" style={style}>
            {name}
        </Typography>
    );
}
