// SEAM
export const PlanBanner = () => null;
