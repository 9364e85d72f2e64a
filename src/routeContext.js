/** The screens in `app/`, in the form that expo-router reads. */

export const routeContext = require.context("../app");
