/** A phone has no way off a screen that navigation does not see. The web twin has two. */
export function usePlanBrowserExits(_isGuarded: boolean, _onBack: () => void): void {}
