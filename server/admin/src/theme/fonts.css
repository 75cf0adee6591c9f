@import "@fontsource-variable/onest";
@import "@fontsource-variable/lora";
