-- A PDF is compressed already, so trying again only costs time.
ALTER TABLE "fax_chunks" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;
