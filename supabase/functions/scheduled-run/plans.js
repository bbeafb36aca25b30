// SEAM
export async function reviewPlans(/* api */) {}
