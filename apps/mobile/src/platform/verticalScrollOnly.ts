/** The style of a scroll view that leaves sideways drags to a gesture around it, as a phone's does. */
export const verticalScrollOnly = {};
