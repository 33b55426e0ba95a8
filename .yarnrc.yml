enableTelemetry: false
nodeLinker: node-modules
# Tested versions that may be younger than the one day that Yarn waits.
npmPreapprovedPackages:
  - zod@4.7.3
  - 'nodemailer@11.4.4'
