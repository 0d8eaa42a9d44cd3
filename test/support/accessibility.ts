import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
    'button, input, textarea',
    ...['button', 'tab', 'radio', 'checkbox', 'slider'].map((role) => `[role=${role}]`),
].join(', ');
/** A switch has the platform's size, and its whole row toggles it. */
const EXEMPT_SELECTOR = '[role=switch], [aria-hidden=true] *';
/** Chromium logs these about its own software renderer. */
const RENDERER_MESSAGE_PATTERN = /GL Driver Message|software WebGL/;

/** Lists axe's serious and critical violations, for all rules or only `ruleId`. */
export async function listSeriousViolations(page: Page, ruleId?: string): Promise<string[]> {
    // Legacy mode does not open a second page for each analysis, and the app has no frames.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (ruleId ? axe.withRules(ruleId) : axe).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Lists the visible controls that are narrower or shorter than 44 points. */
export function listSmallTargets(page: Page): Promise<string[]> {
    const controls = page.locator(`:is(${CONTROL_SELECTOR}):not(${EXEMPT_SELECTOR}):visible`);
    return controls.evaluateAll(
        (elements, minSize) =>
            elements.flatMap((element) => {
                const { width, height } = element.getBoundingClientRect();
                // A render can remove an element between the query and this measurement.
                if (!element.isConnected) return [];
                if (Math.round(Math.min(width, height)) >= minSize) return [];
                return `${element.ariaLabel ?? element.textContent}: ${width} x ${height}`;
            }),
        MIN_TARGET_SIZE
    );
}

/** Returns an array that receives each later console warning and error of `page`. */
export function collectConsoleWarnings(page: Page): string[] {
    const warnings: string[] = [];
    page.on('console', (message) => {
        const isWarning = message.type() === 'warning' || message.type() === 'error';
        if (isWarning && !RENDERER_MESSAGE_PATTERN.test(message.text())) {
            warnings.push(message.text());
        }
    });
    return warnings;
}
