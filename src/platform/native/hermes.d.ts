/** Built into Hermes, but missing from React Native's type declarations. */
declare function btoa(binaryString: string): string;
